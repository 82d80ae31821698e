export function setPageLanguage(language: string): void {
  document.documentElement.lang = language;
}

export function setPageTitle(title: string): void {
  document.title = title;
}

export function reloadPageAtHome(): void {
  window.location.assign('/app/');
}

/** Makes the browser confirm a close or reload. Returns a function that removes the prompt. */
export function addPageUnloadPrompt(): () => void {
  const preventUnload = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', preventUnload);
  return () => window.removeEventListener('beforeunload', preventUnload);
}
