import { useRecords } from '@/lib/live/records';
import { useUser } from '@/lib/live/session';
import { type OpenTasks, openTasks } from '@/lib/warehouse/queries/open-tasks';

export function useOpenTasks(): OpenTasks {
  const user = useUser();
  return useRecords((records) => openTasks(records, user), [user]);
}
