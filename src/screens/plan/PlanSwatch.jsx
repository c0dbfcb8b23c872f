import { FabricSwatch } from '../../components/stash/FabricSwatch.jsx';

/** The swatch of a resolved fabric, or of a plain color. */
export function PlanSwatch({ fabric, ...props }) {
  return <FabricSwatch fabric={fabric.stashFabric ?? { averageColor: fabric.color }} {...props} />;
}
