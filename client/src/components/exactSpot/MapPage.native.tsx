import { View } from "react-native";
import { WebView } from "react-native-webview";
import { mayVisit } from "@/domain/shares/exactSpot";

/** Only the desktop page writes the place's point into its address. */
const DESKTOP_AGENT =
  "Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36";
/** The library hands any address outside this list to another app, so we refuse them ourselves. */
const EVERY_ORIGIN = ["*"];
/** Being told of a new window is what keeps it from opening. */
const ignore = () => {};

interface Props {
  /** With none it is empty. Android clears its cookies only when a view is made. */
  page?: string;
  onAddress: (url: string) => void;
  onFailure: () => void;
}

/** A map app's page, of which only the address is watched. */
export default function MapPage({
  page = "about:blank",
  onAddress,
  onFailure,
}: Props) {
  return (
    <WebView
      key={page}
      source={{ uri: page }}
      userAgent={DESKTOP_AGENT}
      contentMode="desktop"
      incognito
      cacheEnabled={false}
      domStorageEnabled={false}
      thirdPartyCookiesEnabled={false}
      geolocationEnabled={false}
      mediaCapturePermissionGrantType="deny"
      allowsLinkPreview={false}
      nestedScrollEnabled
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={({ url }) => mayVisit(url, page)}
      onOpenWindow={ignore}
      onNavigationStateChange={({ url }) =>
        mayVisit(url, page) && onAddress(url)
      }
      onError={onFailure}
      // A page that is killed for memory goes blank, and fires no error.
      onRenderProcessGone={onFailure}
      onContentProcessDidTerminate={onFailure}
      renderError={() => <View />}
    />
  );
}
