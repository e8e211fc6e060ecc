import { Redirect } from "expo-router";
import { useState, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { navigateBack } from "~/components/shell/navigation";
import { Button } from "~/components/ui/button";
import { useSessionStore } from "~/lib/store/session";
import { useDeviceServices } from "~/providers/device";

import { AccountScreen } from "./account-screen";

/** Asks a signed-in user to sign out before it renders `children`, and opens Home after sign-in. */
export function SignedOutGate({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  const { t } = useTranslation();
  const { session } = useDeviceServices();
  const user = useSessionStore((state) => state.user);
  const [wasSignedOut, setWasSignedOut] = useState(false);
  if (!user && !wasSignedOut) setWasSignedOut(true);

  if (!user) return children;
  if (wasSignedOut) return <Redirect href="/" />;
  return (
    <AccountScreen
      title={title}
      subtitle={t("account.alreadySignedIn", { email: user.email })}
      hasBackButton={false}
    >
      <Button label={t("account.signOutAndContinue")} onPress={() => void session.signOut()} />
      <Button variant="outline" label={t("account.staySignedIn")} onPress={() => navigateBack()} />
    </AccountScreen>
  );
}
