import { FabricEditorScreen } from './FabricEditorScreen.jsx';
import { FabricScreen } from './FabricScreen.jsx';
import { StashScreen } from './StashScreen.jsx';

export const STASH_ROUTES = { Stash: StashScreen, Fabric: FabricScreen, FabricEditor: FabricEditorScreen };
