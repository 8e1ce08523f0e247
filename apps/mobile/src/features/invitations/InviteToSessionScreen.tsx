import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";

import { useClient } from "../../client/hooks/useClient";
import { useSessionValue } from "../../client/hooks/useSession";
import { inviteToSession } from "../../client/mutations/invitations";
import { Banner } from "../../ui/Banner";
import { RadioCards } from "../../ui/RadioCards";
import { GRANT_LEVELS, type GrantLevel } from "../people/levels";
import { toLevelOptions } from "../sharing/levelOptions";
import { InviteForm } from "./InviteForm";

/** Invites people to one session, without adding them to its account. */
export function InviteToSessionScreen({ route }: StaticScreenProps<{ sessionId: string }>) {
  const { sessionId } = route.params;
  const client = useClient();
  const name = useSessionValue(sessionId, (session) => session?.name);
  const [level, setLevel] = useState<GrantLevel>("comment");

  return (
    <InviteForm
      targetName={name}
      invite={(email) => inviteToSession(client, sessionId, { email, level })}
      notice={
        <Banner
          message="They'll see this session's whole history: every earlier message, task and file. They won't join your account."
          isInline
        />
      }
    >
      <RadioCards
        label="What can they do?"
        options={toLevelOptions(GRANT_LEVELS)}
        value={level}
        onChange={setLevel}
      />
    </InviteForm>
  );
}
