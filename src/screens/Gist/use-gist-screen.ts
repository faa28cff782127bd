import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';

import type { ApiErrorCode } from '@/api/api-error';
import { useReplyRequests } from '@/contexts/reply-requests-context';
import { canWriteGist, type Reply, type ReplyMode } from '@/domain/reply';
import { countCharacters, insertAtSelection, normalizeText, type TextSelection } from '@/domain/text';
import { useHomeRedirect } from '@/hooks/use-home-redirect';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useReplyMutations } from '@/hooks/use-replies';
import { useSavedText } from '@/hooks/use-saved-text';
import { useSendCommand } from '@/hooks/use-send-command';
import { openAboveHome } from '@/utils/navigation';

interface GistViewModel {
  mode: ReplyMode;
  gist: string;
  characterCount: number;
  canWrite: boolean;
  /** The failure of the Write that returned the user to this screen. */
  errorCode: ApiErrorCode | undefined;
  setGist(gist: string): void;
  setSelection(selection: TextSelection): void;
  insertTranscript(transcript: string): void;
  editMessage(): void;
  writeReply(): Promise<void>;
}

export function useGistScreen(storedReply: Reply | null): GistViewModel {
  const { id, errorCode } = useLocalSearchParams<{ id: string; errorCode?: ApiErrorCode }>();
  const { saveInput } = useReplyMutations();
  const sendCommand = useSendCommand(id);
  const isPending = useReplyRequests().statesByReplyId[id]?.status === 'pending';
  const isOffline = useIsOffline();
  const selection = useRef<TextSelection | null>(null);
  // Capture stores the reply before this screen opens, so a reply that is not stored is a new draft.
  const mode = storedReply?.mode ?? 'draft';
  const { text, setText, getLatestText } = useSavedText(storedReply?.gist ?? '', (gist) =>
    saveInput(id, mode, { gist }),
  );

  // Retention can delete a copied reply while its gist is open.
  const [wasCopied] = useState(storedReply?.status === 'copied');
  useHomeRedirect(wasCopied && storedReply === null);

  function insertTranscript(transcript: string): void {
    const gist = getLatestText();
    const result = insertAtSelection(
      gist,
      selection.current ?? { start: gist.length, end: gist.length },
      transcript,
    );
    selection.current = { start: result.cursorIndex, end: result.cursorIndex };
    setText(result.text);
  }

  async function writeReply(): Promise<void> {
    // The save of the last keystroke may still be queued, and the Reply screen needs the stored reply.
    const isSaved = await saveInput(id, mode, { gist: text });
    const isSent = isSaved && sendCommand({ action: 'write', gist: normalizeText(text) });
    if (isSent) openAboveHome(`/reply/${id}`);
  }

  return {
    mode,
    gist: text,
    characterCount: countCharacters(text),
    canWrite: !isOffline && !isPending && canWriteGist(text, storedReply),
    errorCode,
    setGist: setText,
    setSelection: (nextSelection) => {
      selection.current = nextSelection;
    },
    insertTranscript,
    editMessage: () => router.dismissTo(`/capture/${id}`),
    writeReply,
  };
}
