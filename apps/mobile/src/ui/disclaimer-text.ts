export const INDEPENDENCE_DISCLAIMER =
  'This is an independent community tool. It is not linked to or endorsed by the Australian Government or the Department of Home Affairs.';

export const ADVICE_DISCLAIMER =
  'Its figures come from dates that applicants report themselves. They are estimates, not migration advice, and say nothing about how an application will be decided.';

export const OFFICIAL_INFORMATION_NOTE =
  'Only the department can tell you where your application stands. Its website and ImmiAccount are the official sources.';

export const PROCESSING_TIMES_URL =
  'https://immi.homeaffairs.gov.au/visas/getting-a-visa/visa-processing-times/global-visa-processing-times';
