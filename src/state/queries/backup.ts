import { useQuery } from '@tanstack/react-query';

import { useServices } from '../services';

export function useLibrarySizes() {
  return useQuery({ queryKey: ['librarySizes'], queryFn: useServices().backup.measureLibrary });
}

export function useIsBackupReminderDue(): boolean {
  return (
    useQuery({ queryKey: ['backups', 'reminder'], queryFn: useServices().backup.isReminderDue }).data ?? false
  );
}
