import { createRoot } from 'react-dom/client';
import './systemDialog.css';

/**
 * Shows a modal outside the app, in place of a screen of the phone's system. `renderContent(close)` returns its
 * content. Resolves to the value passed to `close`, or to null after Escape.
 */
export function showSystemDialog(title, renderContent) {
  const dialog = Object.assign(document.createElement('dialog'), { className: 'system', ariaLabel: title });
  document.body.append(dialog);
  const root = createRoot(dialog);
  return new Promise(resolve => {
    dialog.oncancel = () => resolve(null);
    root.render(
      <>
        <h2>{title}</h2>
        {renderContent(resolve)}
      </>,
    );
    dialog.showModal();
  }).finally(() => {
    dialog.close();
    root.unmount();
    dialog.remove();
  });
}
