import { useNavigationState } from "@react-navigation/native";
import MacList from "@/src/components/features/macList/MacList";
import Welcome from "@/src/components/features/macList/Welcome";
import useTwoPanes from "@/src/hooks/app/useTwoPanes";

/** The first route. With two panes the list is already in view, so this is what sits beside it. */
export default function MacListScreen({ navigation }) {
  const twoPanes = useTwoPanes();
  const openRoute = useNavigationState((state) => state.routes[1]);
  return twoPanes ? <Welcome /> : <MacList openRoute={openRoute} onOpen={navigation.navigate} />;
}
