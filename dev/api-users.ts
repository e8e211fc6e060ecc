/** Signed-in API clients, for the demo data and the browser tests. */
import {
  acceptInvite,
  createInvite,
  registerOrganisation,
  signIn,
  type InviteInput,
  type RegisterInput,
  type SessionOutput,
  type SessionUser,
} from "~/lib/api/generated";
import { createClient, type Client } from "~/lib/api/generated/client";

/** Pass `client` to any generated SDK function. */
export interface ApiUser {
  client: Client;
  user: SessionUser;
}

function createApiUser(baseURL: string | undefined, { token, user }: SessionOutput): ApiUser {
  return { client: createClient({ baseURL, auth: token, throwOnError: true }), user };
}

export async function registerAdmin(apiUrl: string, body: RegisterInput): Promise<ApiUser> {
  const client = createClient({ baseURL: apiUrl, throwOnError: true });
  return createApiUser(apiUrl, (await registerOrganisation({ client, body })).data);
}

export async function signInUser(
  apiUrl: string,
  email: string,
  password: string,
): Promise<ApiUser> {
  const client = createClient({ baseURL: apiUrl, throwOnError: true });
  return createApiUser(apiUrl, (await signIn({ client, body: { email, password } })).data);
}

export async function addMember(
  { client }: ApiUser,
  invite: InviteInput,
  password: string,
): Promise<ApiUser> {
  const { code } = (await createInvite({ client, body: invite })).data;
  const session = await acceptInvite({ client, body: { code, password } });
  return createApiUser(client.getConfig().baseURL, session.data);
}
