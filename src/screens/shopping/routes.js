import { ShoppingListScreen } from './ShoppingListScreen.jsx';

export const SHOPPING_ROUTES = { ShoppingList: ShoppingListScreen };
