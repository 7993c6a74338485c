export function useApplicationSync(): void {}
