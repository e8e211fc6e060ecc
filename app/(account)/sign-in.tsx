import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";

import { accountEmailSchema, currentPasswordSchema } from "~/components/account/account-schemas";
import { AccountScreen } from "~/components/account/account-screen";
import { Button } from "~/components/ui/button";
import { EMAIL_INPUT_PROPS, FormTextField } from "~/components/ui/form-text-field";
import { Notice } from "~/components/ui/notice";
import { Text } from "~/components/ui/text";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { useSessionStore } from "~/lib/store/session";
import { useSessionActions } from "~/services/accounts";

const schema = z.object({ email: accountEmailSchema, password: currentPasswordSchema });

export default function SignInRoute(): ReactElement {
  const { t } = useTranslation();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const form = useSubmitForm({
    schema,
    defaultValues: { email: "", password: "" },
    onSubmit: useSessionActions().signIn,
  });
  const retry = { label: t("common.retry"), onPress: form.submit };
  return (
    <AccountScreen
      title={t("common.appName")}
      subtitle={t("account.tagline")}
      hasBackButton={false}
    >
      {hasExpired && <Notice tone="warning" message={t("account.sessionExpired")} />}
      <FormTextField
        control={form.control}
        name="email"
        label={t("account.email")}
        {...EMAIL_INPUT_PROPS}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t("account.password")}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Notice message={form.submitError} action={form.isUnreachable ? retry : undefined} />
      <View className="gap-1 pt-2">
        <Button label={t("account.signIn")} isLoading={form.isSubmitting} onPress={form.submit} />
        <Button
          variant="link"
          label={t("account.forgotPassword")}
          onPress={() => router.push("/forgot-password")}
        />
      </View>
      <View className="grow justify-end">
        <Button
          variant="outline"
          icon="qrcode-scan"
          label={t("account.join")}
          onPress={() => router.push("/join")}
        />
        <View className="flex-row flex-wrap items-center justify-center pt-1">
          <Text variant="caption" color="muted">
            {t("account.newHere")}
          </Text>
          <Button
            variant="link"
            size="compact"
            label={t("account.register")}
            onPress={() => router.push("/register")}
          />
        </View>
      </View>
    </AccountScreen>
  );
}
