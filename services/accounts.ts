import {
  acceptInvite,
  confirmReset,
  registerOrganisation,
  signIn,
  type LoginInput,
  type RedeemCodeInput,
  type RegisterInput,
  type SessionOutput,
} from "~/lib/api/generated";
import { useDeviceServices } from "~/providers/device";

interface SessionActions {
  signIn(body: LoginInput): Promise<void>;
  registerOrganisation(body: RegisterInput): Promise<void>;
  acceptInvite(body: RedeemCodeInput): Promise<void>;
  confirmReset(body: RedeemCodeInput): Promise<void>;
}

/** The requests that start a session. */
export function useSessionActions(): SessionActions {
  const { session } = useDeviceServices();
  const startSession = ({ data }: { data: SessionOutput }): Promise<void> =>
    session.startSession(data);
  return {
    signIn: (body) => signIn({ body }).then(startSession),
    registerOrganisation: (body) => registerOrganisation({ body }).then(startSession),
    acceptInvite: (body) => acceptInvite({ body }).then(startSession),
    confirmReset: (body) => confirmReset({ body }).then(startSession),
  };
}
