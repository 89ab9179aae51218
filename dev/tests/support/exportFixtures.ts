import {
  completeNotionAuthorizationEndpoint,
  listNotionPagesEndpoint,
  setNotionParentEndpoint,
  startNotionAuthorizationEndpoint,
} from '@cuebook/core/api/notion';
import { buildBilingualLecture, createFrameImages } from '../../bench/exportFixture';
import { answerConsentPage } from './notionConsent';
import { saveSource } from './seedSource';

const TEST_IMAGE_WIDTH = 48;

export const HOSTILE_TEXT =
  '</title><script>alert(1)</script> <w:p/> &amp; "q" ![x](x.png) [[a]] **b** `c` #d | {{e}} $& 🌱';

/** Puts `text` in every field that a user, a video site or a model can fill. */
export function fillTextFields({ source, content }, text) {
  const { summary, sections, mindNodes } = content.notes;
  const [segment] = content.segmentPages[0].segments;
  source.title = text;
  segment.text = text;
  content.translationPages[0].textBySegmentId[segment.id] = text;
  content.speakers[0].displayName = text;
  content.frames[0].caption = text;
  summary.overview = text;
  summary.keyPoints[0].text = text;
  summary.insights[0].text = text;
  Object.assign(summary.actionItems[0], { text, dueText: text });
  sections[0].title = text;
  mindNodes[2].title = text;
}

/** Stores a bilingual lecture with its slides' images. `editInput` can change it first. */
export async function seedLecture({ firestore, storage }, userId, minuteCount, editInput) {
  const input = buildBilingualLecture(userId, minuteCount);
  editInput?.(input);
  const images = await createFrameImages(input.content.frames, TEST_IMAGE_WIDTH);
  await Promise.all(
    input.content.frames.map(({ id, imageKey }) =>
      storage.putObject(imageKey, images.get(id), 'image/jpeg'),
    ),
  );
  const address = { userId, sourceId: input.source.id };
  await saveSource(firestore, { address, ...input });
  return { ...input, address, images };
}

/** Returns the `state` and `code` that the app receives. */
export async function authorizeNotion(account, decision = 'allow') {
  const { authorizationUrl } = await account.callApi(startNotionAuthorizationEndpoint, {
    returnUrl: 'cuebook://notion',
  });
  return Object.fromEntries(
    new URL(await answerConsentPage(authorizationUrl, decision)).searchParams,
  );
}

/** Connects, and chooses the page "Course notes" as the parent. Returns that page. */
export async function connectNotion(account) {
  await account.callApi(completeNotionAuthorizationEndpoint, await authorizeNotion(account));
  const { pages } = await account.callApi(listNotionPagesEndpoint, { query: 'Course' });
  await account.callApi(setNotionParentEndpoint, { pageId: pages[0].id });
  return pages[0];
}
