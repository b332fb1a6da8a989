import { countDaysBetween, toUtcDate } from '@visa-timeline/core/dates/calendar-date';
import { useEffect, useState } from 'react';
import { readAccountValue, writeAccountValue } from '../../../state/account-values';
import type { MyCase } from '../../../state/my-case';
import { useServices } from '../../../state/services-context';
import { useUser } from '../../../state/session';
import { useToday } from '../../../state/today';

const MIN_IDLE_DAYS = 30;
const PROMPTED_VALUE_NAME = 'news-prompt';

/** Returns true during the first visit after 30 idle days. `lastUpdatedAt` identifies the idle period. */
export function useNewsPrompt({ lastUpdatedAt }: MyCase): boolean {
  const { storage } = useServices();
  const userId = useUser()?.id;
  const isIdle = countDaysBetween(toUtcDate(lastUpdatedAt), useToday()) >= MIN_IDLE_DAYS;
  const [promptedPeriod, setPromptedPeriod] = useState<string | null>(null);

  useEffect(() => {
    async function promptOnce(): Promise<void> {
      if (!isIdle || !userId) return;
      if ((await readAccountValue(storage, userId, PROMPTED_VALUE_NAME)) === lastUpdatedAt) return;
      setPromptedPeriod(lastUpdatedAt);
      await writeAccountValue(storage, userId, PROMPTED_VALUE_NAME, lastUpdatedAt);
    }
    // A storage failure only skips or repeats the prompt.
    promptOnce().catch(() => undefined);
  }, [isIdle, lastUpdatedAt, storage, userId]);

  return promptedPeriod === lastUpdatedAt;
}
