import { CalculatorScreen } from './CalculatorScreen.jsx';
import { CatalogScreen } from './CatalogScreen.jsx';

export const CALCULATOR_ROUTES = { Calculators: CatalogScreen, Calculator: CalculatorScreen };
