/** Resolves with the object URL of a file of the type `accept`, or null. */
export const pickComputerFile = accept =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept});
    input.addEventListener('change', () => resolve(URL.createObjectURL(input.files[0])));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
