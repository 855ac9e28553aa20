// The dev entry's own few surfaces are plain DOM, outside the app's tree.
type Properties<Tag extends keyof HTMLElementTagNameMap> = Partial<
  Omit<HTMLElementTagNameMap[Tag], 'style'> & { style: string }
>;

export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Properties<Tag>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const made: HTMLElementTagNameMap[Tag] = Object.assign(document.createElement(tag), properties);
  made.append(...children);
  return made;
}

export function button(label: string, onclick: () => void): HTMLButtonElement {
  const style =
    'padding:10px 16px;border:0;border-radius:99px;background:#E4E3FC;color:#3730A3;font:inherit';
  return element('button', { onclick, style }, label);
}

export function showDialog(title: string, width: number, ...children: Node[]): void {
  const dialog = element(
    'dialog',
    {
      ariaLabel: title,
      onclose: () => dialog.remove(),
      style: `width:${width}px;border:0;border-radius:16px;font:14px sans-serif;display:grid;gap:12px`,
    },
    element('strong', {}, title),
    ...children,
    button('Done', () => dialog.close()),
  );
  document.body.append(dialog);
  dialog.showModal();
}

export function showToast(text: string, onclick?: () => void): void {
  const style =
    'position:fixed;z-index:99999;top:8px;left:8px;right:8px;padding:12px;border-radius:12px;background:#222;color:#fff;font:14px sans-serif;white-space:pre-line';
  const toast = element('div', { role: 'status', style, onclick }, text);
  document.body.append(toast);
  setTimeout(() => toast.remove(), 5000);
}

export function chooseFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = element('input', {
      type: 'file',
      onchange: () => resolve(input.files?.[0] ?? null),
      oncancel: () => resolve(null),
    });
    input.click();
  });
}
