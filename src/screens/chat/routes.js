import { ChatScreen } from './ChatScreen.jsx';

export const CHAT_ROUTES = { Chat: ChatScreen };
