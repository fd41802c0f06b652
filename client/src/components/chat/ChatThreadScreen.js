import { useAuth } from "../../context/AuthContext";
import { useUnsentMessages } from "../../context/MessageQueueContext";
import { useThread } from "../../hooks/useConversations";
import { getThreadKey } from "../../utils/threads";
import { QueryContent } from "../shared/QueryContent";
import { Screen } from "../shared/Screen";
import { ScreenHeader } from "../shared/ScreenHeader";
import { SignedOutState } from "../shared/SignedOutState";
import { ThreadContent } from "./ThreadContent";
import { ThreadHeader } from "./ThreadHeader";
import { ThreadSkeleton } from "./ThreadSkeleton";

/** Takes one route parameter: `conversationId`, `listingId` or `viewingRequestId`. */
export function ChatThreadScreen({ route }) {
  const { isSignedIn } = useAuth();
  if (isSignedIn) return <MemberThreadScreen target={route.params} />;

  return (
    <Screen>
      <ScreenHeader title="Chat" />
      <SignedOutState
        icon="message-circle"
        title="Sign in to read this chat"
        message="Use the account that the message was sent to."
      />
    </Screen>
  );
}

/** A query keeps its cached preview after the server refuses the thread, as for an own listing. */
function getDisplayedThread({ data: thread, error }) {
  const isRefused = thread !== undefined && [403, 404].includes(error?.status);
  return isRefused ? { ...thread, restriction: error.code } : thread;
}

function MemberThreadScreen({ target }) {
  const threadQuery = useThread(target);
  const thread = getDisplayedThread(threadQuery);
  // Read beside the thread, so that a first message and its new conversation render together.
  const unsentMessages = useUnsentMessages();

  return (
    <Screen>
      {thread ? <ThreadHeader thread={thread} /> : <ScreenHeader title="Chat" />}
      <QueryContent query={threadQuery} skeleton={<ThreadSkeleton />}>
        {() => (
          <ThreadContent
            target={target}
            thread={thread}
            unsentMessages={unsentMessages.filter(
              (message) => message.threadKey === getThreadKey(thread),
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
