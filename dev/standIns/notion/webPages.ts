import { markup, type Html } from '@cuebook/core/export/html';
import type { RichText } from './requestSchemas';
import { getBlockText, listChildren, type StoredBlock, type Workspace } from './workspace';

const STYLESHEET = markup`
body { max-width: 44rem; margin: 0 auto; padding: 2rem 1.25rem; font: 16px/1.5 system-ui, sans-serif; color: #37352f; }
img { max-width: 100%; }
.block { margin: 0.4rem 0; white-space: pre-wrap; }
.children { margin-left: 1.5rem; }
.heading_1 { margin-top: 2rem; font-size: 1.8rem; font-weight: 600; }
.heading_2 { margin-top: 1.4rem; font-size: 1.35rem; font-weight: 600; }
.quote { padding-left: 0.9rem; border-left: 3px solid; }
.bulleted_list_item { display: list-item; margin-left: 1.5rem; }
.button { display: block; margin-top: 0.75rem; padding: 0.75rem; border: 1px solid #ccc; border-radius: 0.5rem; text-align: center; text-decoration: none; color: inherit; }
.button.primary { border: 0; background: #2383e2; color: #fff; }`;

function renderPageShell(title: string, body: Html): string {
  return markup`<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>${title}</title><style>${STYLESHEET}</style>
<small>Local stand-in for Notion</small><h1 dir="auto">${title}</h1>${body}`.markup;
}

export function renderConsentPage(workspace: Workspace, requestUrl: string): string {
  return renderPageShell(
    'Cuebook wants access',
    markup`<p>Cuebook will be able to view, create and edit pages in ${workspace.name}.</p>
<a class="button primary" href="${requestUrl}&amp;decision=allow">Allow access</a>
<a class="button" href="${requestUrl}&amp;decision=cancel">Cancel</a>`,
  );
}

function renderRichText(richText: RichText): Html[] {
  return richText.map(({ text, annotations }) => {
    const [color = 'inherit', isBackground] = annotations?.color?.split('_') ?? [];
    const style = `${isBackground ? 'background' : 'color'}: ${color}; font-weight: ${annotations?.bold ? 600 : 'inherit'}`;
    return text.link
      ? markup`<a style="${style}" href="${text.link.url}">${text.content}</a>`
      : markup`<span style="${style}">${text.content}</span>`;
  });
}

function renderBlock(workspace: Workspace, block: StoredBlock): Html {
  const text = renderRichText(block.richText);
  if (block.type === 'child_page') return markup`<p><a href="${block.id}">${text}</a></p>`;
  const imageData = block.uploadId && workspace.uploads[block.uploadId]?.contentBase64;
  const image = imageData && markup`<img src="data:image/jpeg;base64,${imageData}"><br>`;
  const checkbox = block.type === 'to_do' && (block.isChecked ? '☑ ' : '☐ ');
  const children = listChildren(workspace, block.id).map((child) => renderBlock(workspace, child));
  return markup`<div class="block ${block.type}" dir="auto">${image}${checkbox}${text}</div><div class="children">${children}</div>`;
}

/** What "Open in Notion" shows in the dev stack. */
export function renderNotionPage(workspace: Workspace, page: StoredBlock): string {
  const blocks = listChildren(workspace, page.id).map((block) => renderBlock(workspace, block));
  return renderPageShell(getBlockText(page), markup`${blocks}`);
}
