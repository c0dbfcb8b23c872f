import { CheckStashScreen } from './CheckStashScreen.jsx';
import { ShoppingItemEditorScreen } from './ShoppingItemEditorScreen.jsx';
import { ShoppingListScreen } from './ShoppingListScreen.jsx';

export const SHOPPING_ROUTES = {
  ShoppingList: ShoppingListScreen,
  ShoppingItemEditor: ShoppingItemEditorScreen,
  CheckStash: CheckStashScreen,
};
