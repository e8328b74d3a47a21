import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import CircleUser from "lucide-react-native/icons/circle-user";
import LogOut from "lucide-react-native/icons/log-out";
import { useEffect, useState } from "react";
import { signOut } from "@/actions/signOut";
import { useAction } from "@/hooks/useAction";
import { readToken } from "@/services/auth/tokenStore";
import { settingsAtom } from "@/store/atoms";
import Row from "@/ui/components/Row";
import { showToast } from "@/ui/toast";

const SHOWN_CHARACTERS = 4;

export default function AccountRows() {
  const navigation = useNavigation();
  const leaveAccount = useAction({ signOut });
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

  function onSignOut() {
    void leaveAccount();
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
        onPress={onSignOut}
      />
    </>
  );
}
