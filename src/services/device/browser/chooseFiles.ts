type InputSettings = Partial<
  Pick<HTMLInputElement, 'accept' | 'capture' | 'multiple'>
>;

/** Opens the browser's file chooser, which it allows only straight after a tap. */
export function chooseFiles(settings: InputSettings): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), settings, {
    type: 'file',
    hidden: true,
  });
  return new Promise(resolve => {
    function finish(): void {
      resolve([...(input.files ?? [])]);
      input.remove();
    }
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari sends no events to an input outside the page.
    document.body.append(input);
    input.click();
  });
}
