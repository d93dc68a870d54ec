import { useEffect } from "react";
import CompanionPad from "@/src/components/features/companion/CompanionPad";
import useCompanionStore from "@/src/store/useCompanionStore";

export default function CompanionPadScreen({ navigation }) {
  const paired = useCompanionStore((store) => store.state === "paired");
  const leave = useCompanionStore((store) => store.leave);

  useEffect(() => {
    if (!paired) return void navigation.goBack();
    // Android's Back is a swipe from the edge, which a finger on the trackpad makes by accident.
    return navigation.addListener("beforeRemove", (event) => event.preventDefault());
  }, [paired, navigation]);

  return <CompanionPad onDisconnect={leave} />;
}
