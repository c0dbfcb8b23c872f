import { BackupScreen } from './BackupScreen.jsx';
import { StashCsvScreen } from './StashCsvScreen.jsx';

export const BACKUP_ROUTES = { Backup: BackupScreen, StashCsv: StashCsvScreen };
