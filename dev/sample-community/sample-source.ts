/** The source of the imported cases that are seeded without a sheet. */
export const SAMPLE_SOURCE = { id: '00000000-0000-4000-8000-000000000186', name: 'Sample sheet' };
