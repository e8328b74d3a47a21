import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import CircleUser from "lucide-react-native/icons/circle-user";
import LogOut from "lucide-react-native/icons/log-out";
import { useEffect, useState } from "react";
import { editSettings } from "@/domain/settings/changes";
import { useCommit } from "@/hooks/useCommit";
import { forgetToken, readToken } from "@/services/auth/tokenStore";
import { diagnostics } from "@/services/diagnostics";
import { settingsAtom } from "@/store/atoms";
import Row from "@/ui/components/Row";
import { showToast } from "@/ui/toast";

const SHOWN_CHARACTERS = 4;

export default function AccountRows() {
  const navigation = useNavigation();
  const commit = useCommit();
  const { userId, displayName } = useAtomValue(settingsAtom);
  const [masked, setMasked] = useState("");

  useEffect(() => {
    if (!userId) return;
    // A phone restored from a backup has the account, but not the token.
    void readToken()
      .catch(() => null)
      .then(token =>
        setMasked(
          token
            ? `••••${token.slice(-SHOWN_CHARACTERS)}`
            : "not on this device",
        ),
      );
  }, [userId]);

  function signOut() {
    commit(editSettings({ userId: undefined, displayName: undefined }));
    forgetToken().catch(error => diagnostics.capture(error, "storage-write"));
    showToast("Signed out. Your places and trips are still here.");
  }

  if (!userId)
    return (
      <Row
        icon={CircleUser}
        title="Sign in"
        detail="Optional. Your places stay on this device."
        onPress={() => navigation.navigate("SignIn")}
      />
    );
  return (
    <>
      <Row
        icon={CircleUser}
        title={displayName ?? "Signed in"}
        detail={`User id ${userId}\nToken ${masked}`}
      />
      <Row
        icon={LogOut}
        tone="danger"
        title="Sign out"
        trailing={null}
        onPress={signOut}
      />
    </>
  );
}
