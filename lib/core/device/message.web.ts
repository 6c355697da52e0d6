export async function shareMessage(message: string): Promise<'shared' | 'copied'> {
  await navigator.clipboard.writeText(message);
  return 'copied';
}
