import { useAccent } from "../accent";
import Banner from "../Banner";
import { useFormState } from "../form/formContext";

export default function RestoredDraftBanner() {
  const accent = useAccent();
  const isRestored = useFormState((state) => state.savedValues === null);
  if (!isRestored) return null;
  return <Banner icon="history" accent={accent} message="Restored as you left it. It is not in the survey yet." />;
}
