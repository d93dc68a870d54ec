import { useEffect, useState } from "react";

/** The latest payload of one event. Each one renders, so keep it to rare events and small parts. */
export default function useEmitted(emitter, event, initial = null) {
  const [payload, setPayload] = useState(initial);
  useEffect(() => emitter.on(event, setPayload), [emitter, event]);
  return payload;
}
