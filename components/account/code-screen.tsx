import { Redirect, useLocalSearchParams } from "expo-router";
import { useState, type ComponentProps, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { navigateBack } from "~/components/shell/navigation";
import { Button } from "~/components/ui/button";
import { useSessionStore } from "~/lib/store/session";
import { useDeviceServices } from "~/providers/device";

import { AccountScreen } from "./account-screen";
import { CodeForm } from "./code-form";

interface CodeScreenProps extends ComponentProps<typeof CodeForm> {
  title: string;
  subtitle: string;
}

/** The screen of an invite or reset link. Whoever is signed in on the device signs out first. */
export function CodeScreen({ title, subtitle, ...form }: CodeScreenProps): ReactElement {
  const { t } = useTranslation();
  const { session } = useDeviceServices();
  const { code } = useLocalSearchParams<{ code?: string }>();
  const user = useSessionStore((state) => state.user);
  const [hasShownForm, setHasShownForm] = useState(false);
  if (!user && !hasShownForm) setHasShownForm(true);

  if (!user) {
    return (
      <AccountScreen title={title} subtitle={subtitle}>
        <CodeForm key={code} {...form} />
      </AccountScreen>
    );
  }
  if (hasShownForm) return <Redirect href="/" />;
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
