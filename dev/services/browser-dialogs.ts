import type { ConfirmationRequest, DialogService } from '@/services/services';

function createElement(tagName: string, properties: Partial<HTMLElement>): HTMLElement {
  return Object.assign(document.createElement(tagName), properties);
}

function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  return new Promise((resolve) => {
    const backdrop = createElement('div', { className: 'alert-backdrop' });
    const dialog = createElement('div', {
      className: 'alert',
      role: 'alertdialog',
      ariaLabel: request.title,
    });

    function closeDialog(isConfirmed: boolean): void {
      backdrop.remove();
      resolve(isConfirmed);
    }

    dialog.append(
      createElement('h2', { textContent: request.title }),
      createElement('p', { textContent: request.message }),
      createElement('button', {
        textContent: request.cancelLabel,
        onclick: () => closeDialog(false),
      }),
      createElement('button', {
        textContent: request.confirmLabel,
        onclick: () => closeDialog(true),
      }),
    );
    backdrop.append(dialog);
    document.body.append(backdrop);
  });
}

export const browserDialogs: DialogService = { requestConfirmation };
