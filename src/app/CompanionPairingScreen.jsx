import { useEffect } from "react";
import CodeEntry from "@/src/components/features/companion/CodeEntry";
import SessionEnded from "@/src/components/features/companion/SessionEnded";
import TabletList from "@/src/components/features/companion/TabletList";
import Page from "@/src/components/layout/Page";
import useTablets from "@/src/hooks/companion/useTablets";
import useCompanionStore from "@/src/store/useCompanionStore";

export default function CompanionPairingScreen({ navigation }) {
  const { state, cause, tabletName, pair, submitCode, leave } = useCompanionStore();
  const tablets = useTablets();
  const sameTablet = tablets.find(({ serviceName }) => serviceName === tabletName);

  useEffect(() => leave, [leave]);
  useEffect(() => {
    if (state === "paired") navigation.navigate("CompanionPad");
  }, [state, navigation]);

  return (
    <Page narrow title="Keyboard for a tablet" onBack={navigation.goBack}>
      {state === "lost" && (
        <SessionEnded
          cause={cause}
          onRetry={sameTablet && (() => pair(sameTablet))}
          onClose={leave}
        />
      )}
      {state === "idle" || state === "lost" ? (
        <TabletList tablets={tablets} onChoose={pair} />
      ) : (
        <CodeEntry state={state} tabletName={tabletName} onSubmit={submitCode} onCancel={leave} />
      )}
    </Page>
  );
}
