import { useFeedback } from './useFeedback.js';
import { useServices } from './useServices.js';

const MAX_LISTED_CHARACTERS = 12;

/**
 * Returns `sharePdf({ name, createPdf })`, which opens the share sheet and shows any failure. `name` has no
 * extension. `createPdf(readFont)` imports the PDF code and resolves to the result of `renderPdf`.
 */
export function useSharePdf() {
  const { files, sharing } = useServices();
  const { confirmAction } = useFeedback();

  function confirmMissingCharacters(characters) {
    return confirmAction({
      title: 'Some characters will not print',
      message: `The PDF shows a box in place of ${characters.slice(0, MAX_LISTED_CHARACTERS).join(' ')}`,
      confirmLabel: 'Share anyway',
    });
  }

  return async function sharePdf({ name, createPdf }) {
    try {
      const { bytes, missingCharacters } = await createPdf(files.readFont);
      if (missingCharacters.length > 0 && !(await confirmMissingCharacters(missingCharacters))) return;
      await sharing.shareFile({ name: `${name}.pdf`, mimeType: 'application/pdf', bytes });
    } catch (error) {
      console.warn('Sharing a PDF failed', error);
      const shouldRetry = await confirmAction({
        title: 'The PDF was not shared',
        message: 'Your phone’s storage may be full. Your plan is safe. Free some space, then try again.',
        confirmLabel: 'Try again',
        cancelLabel: 'Not now',
      });
      if (shouldRetry) await sharePdf({ name, createPdf });
    }
  };
}
