// A phone has no HTML page, so these are no-ops. browserPage.web.ts implements them.

export function setPageLanguage(_language: string): void {}

export function setPageTitle(_title: string): void {}

export function reloadPageAtHome(): void {}

export function addPageUnloadPrompt(): () => void {
  return () => {};
}
