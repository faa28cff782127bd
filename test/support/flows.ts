import { fillField, openTab, pressButton, pressControl } from './app-driver';

export const MESSAGE_LABEL = 'Their message';
export const GIST_LABEL = 'What do you want to say?';
export const INSTRUCTION_LABEL = 'Ask for a change';
export const EMPTY_HOME_TEXT = 'No replies yet. Share or paste a message to start.';

export const MESSAGE = 'Can you send the floor plan today?';
export const GIST = 'not today, Friday is realistic';
export const REPLY = 'I can’t send it today, but Friday is realistic.';
export const SHORTER_REPLY = 'Not today, Friday works.';
export const QUESTION = 'What time works for you on Thursday?';

export async function enterGist(message = MESSAGE, gist = GIST) {
  await pressButton('Reply to a message');
  await fillField(MESSAGE_LABEL, message);
  await pressButton('Next');
  await fillField(GIST_LABEL, gist);
}

export async function writeReply({ api }, reply = REPLY) {
  api.enqueueReply(reply);
  await enterGist();
  await pressButton('Write');
}

export async function startPendingWrite({ api }) {
  const response = api.enqueuePendingResponse();
  await enterGist();
  await pressButton('Write');
  return response;
}

export async function receiveQuestion({ api }) {
  api.enqueueQuestion(QUESTION);
  await enterGist('What time can you call on Thursday?', 'thursday is fine');
  await pressButton('Write');
}

export async function submitInstruction(instruction) {
  await fillField(INSTRUCTION_LABEL, instruction);
  await pressButton('Apply change');
}

export async function shortenReply({ api }) {
  api.enqueueReply(SHORTER_REPLY, { shorterRequested: true, tone: 'neutral' });
  await submitInstruction('shorter');
}

export async function addTerm(term) {
  await pressButton('Add');
  await fillField('Name or term', term);
  await pressButton('Save');
}

export async function changeSetting(role, name) {
  await openTab('Settings');
  await pressControl(role, name);
  await openTab('Home');
}
