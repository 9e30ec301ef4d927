/** Names the browser's tab. A phone has none. */
export function usePageTitle(_title: string): void {}

/** Has the browser ask before it closes or reloads the page. A phone gives no such chance. */
export function useCloseWarning(_enabled: boolean): void {}

/** The browser's Back button changes the address before the app can object. A phone has no address. */
export function undoBrowserBack(): void {}
