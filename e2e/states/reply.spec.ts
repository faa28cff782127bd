import { stallNextRequest } from '../support/network-faults';
import { test } from '../support/screenshot-test';
import {
  CALL_MESSAGE,
  FLOOR_PLAN_MESSAGE,
  getField,
  openGist,
  pressButton,
  signUp,
  submitGist,
  writeDraft,
  writeReply,
} from '../support/steps';

async function submitInstruction(page, instruction) {
  await getField(page, 'Ask for a change').fill(instruction);
  await pressButton(page, 'Apply change');
}

test('Reply', async ({ page, context, captureScreen }) => {
  await signUp(page);
  await openGist(page);
  await stallNextRequest(page, '/reply');
  await submitGist(page);
  await captureScreen('reply-writing', 'Writing your reply');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Write');
  await captureScreen('reply-ready', 'English · Friendly');
  await pressButton(page, 'Edit');
  await captureScreen('reply-editing', 'Saved as you type');
  await pressButton(page, 'Done');
  await stallNextRequest(page, '/reply');
  await pressButton(page, 'Warmer');
  await captureScreen('reply-revising', 'Changing your reply');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Polish');
  await captureScreen('reply-nothing-changed', 'Nothing needed changing.');
  await submitInstruction(page, 'warmer #invalid');
  await captureScreen('reply-failed', "Couldn't write a reply, try again.");
  await submitInstruction(page, 'give a time #question');
  await captureScreen('reply-revision-question', 'One question first');
  await submitInstruction(page, 'shorter');
  await pressButton(page, 'Delete');
  await captureScreen('reply-confirm-delete', 'Delete this reply?');
  await pressButton(page, 'Cancel');
  await context.setOffline(true);
  await captureScreen('reply-offline', "You're offline.");
});

test('Question and draft', async ({ page, captureScreen }) => {
  await signUp(page);
  await writeReply(page, CALL_MESSAGE, 'yes thursday is fine');
  await getField(page, 'Your answer').fill('after 2 pm');
  await captureScreen('reply-question', 'One question first');
  await pressButton(page, 'Back');
  await writeDraft(page);
  await pressButton(page, 'Copy');
  await captureScreen('reply-draft-copied', 'Copied — paste it in your chat.');
});

test('Long, Arabic and Japanese text', async ({ page, captureScreen }) => {
  const longLink = `https://example.com/plans/${'floorplan'.repeat(9)}`;
  const conversations = {
    long: [
      `${FLOOR_PLAN_MESSAGE} `.repeat(12),
      `the plan is at ${longLink} ${'and we still need the survey before we can sign it off. '.repeat(14)}`,
    ],
    arabic: [
      'مرحبًا، هل يمكنك إرسال المخطط المعدّل اليوم؟ العميل يسأل عنه.',
      'ليس اليوم، لكن يوم الجمعة مناسب وسأرسله لك مع الفاتورة.',
    ],
    japanese: [
      'お疲れさまです。修正した図面を本日中に送っていただけますか？',
      '今日は難しいですが、金曜日なら請求書と一緒にお送りできます。',
    ],
  };
  await signUp(page);
  for (const [name, [message, gist]] of Object.entries(conversations)) {
    await writeReply(page, message, gist);
    await captureScreen(`text-${name}`, 'Neutral');
    await pressButton(page, 'Back');
  }
  await captureScreen('text-home', 'Saved on this phone');
});
