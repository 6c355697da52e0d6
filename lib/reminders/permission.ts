import { create } from 'zustand';
import { promptForPermission, readPermission, type Permission } from '@/lib/core/device/notifications';

/** As last read; the scheduler reads it on each pass. */
export const usePermission = create<{ permission?: Permission }>(() => ({}));

/** Shows the system's prompt, unless it has been answered. */
export async function askForPermission(): Promise<void> {
  if ((await readPermission()) === 'unasked') await promptForPermission();
  usePermission.setState({ permission: await readPermission() });
}
