import { useMemo } from "react";
import { SectionList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TOP_BAR_HEIGHT } from "@/constants/metrics";
import ListActions from "@/src/components/features/macList/ListActions";
import ListNotices from "@/src/components/features/macList/ListNotices";
import MacRow from "@/src/components/features/macList/MacRow";
import NoMacs from "@/src/components/features/macList/NoMacs";
import TopBar from "@/src/components/layout/TopBar";
import RoundButton from "@/src/components/ui/button/RoundButton";
import Label from "@/src/components/ui/text/Label";
import { makeStyles, useTheme } from "@/src/context/ThemeContext";
import useReachable from "@/src/hooks/macList/useReachable";
import { newId } from "@/src/services/storage";
import useMacStore from "@/src/store/useMacStore";
import useNearbyStore from "@/src/store/useNearbyStore";
import { buildMacRows } from "@/src/utils/macRows";

const isSameMac = (open, mac) =>
  mac.id ? open?.id === mac.id : open?.serviceName === mac.serviceName;

/** `openRoute` is the route above the list, if any; `onOpen(name, params)` opens one. */
export default function MacList({ inPane = false, openRoute, onOpen }) {
  const { space } = useTheme();
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const macs = useMacStore((store) => store.macs);
  const services = useNearbyStore((store) => store.services);
  const { nearby, elsewhere } = useMemo(() => buildMacRows(macs, services), [macs, services]);
  const reachable = useReachable(elsewhere);

  const barTop = inPane ? 0 : top + space.sm;
  const openMac = openRoute?.params?.mac;
  const signingIn = openRoute?.name === "SignIn";
  const sections = [
    { key: "nearby", title: "Nearby", data: nearby },
    { key: "saved", title: "Saved Macs", data: elsewhere },
  ].filter(({ data }) => data.length > 0);

  function signIn(mac) {
    if (signingIn && isSameMac(openMac, mac)) return;
    onOpen("SignIn", { mac: { ...mac, id: mac.id ?? newId() } });
  }

  return (
    <View style={[styles.screen, { marginLeft: left, marginRight: right }]}>
      <TopBar
        title="Macs"
        action={<RoundButton label="Settings" icon="settings" onPress={() => onOpen("Settings")} />}
        solid={inPane}
        style={[styles.bar, inPane && styles.flushBar, { top: barTop }]}
      />
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        indicatorStyle="white"
        initialNumToRender={16}
        windowSize={5}
        style={{ marginTop: barTop + TOP_BAR_HEIGHT / 2 }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<ListNotices showConnection={!signingIn} onSignIn={signIn} />}
        ListEmptyComponent={NoMacs}
        renderSectionHeader={({ section }) => (
          <Label role="heading" aria-level={2} variant="section" color="muted" style={styles.group}>
            {section.title}
          </Label>
        )}
        renderItem={({ item }) => (
          <MacRow
            row={item}
            reachable={item.announced || reachable.has(item.key)}
            selected={inPane && isSameMac(openMac, item.mac)}
            onPress={() => signIn(item.mac)}
            onEdit={() => onOpen("MacForm", { mac: item.mac })}
          />
        )}
      />
      <ListActions
        emphasised={sections.length === 0 && !openRoute}
        onOpen={onOpen}
        style={{ paddingBottom: Math.max(bottom, space.sm) }}
      />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  screen: { flex: 1 },
  bar: { position: "absolute", zIndex: 1, left: space.sm, right: space.sm },
  flushBar: { left: 0, right: 0, borderWidth: 0, borderRadius: 0, paddingHorizontal: space.md },
  content: { flexGrow: 1, padding: space.sm, paddingTop: TOP_BAR_HEIGHT / 2 + space.sm },
  group: { paddingTop: space.md, paddingBottom: space.xs, paddingHorizontal: space.md },
}));
