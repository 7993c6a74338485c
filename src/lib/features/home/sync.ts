export function useHomeSync(): void {}
