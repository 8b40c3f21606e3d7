export { costCurves, type CostCurves } from './costCurves';
export { figuresAreOld } from './figuresAreOld';
export { missingFrom, type Missing } from './missingFrom';
export { adviseMonth, type Habit, type MonthAdvice, type MonthCost } from './month';
export { planPaybacks, type Payback } from './paybacks';
export { priceEdges, type PriceEdges } from './priceEdges';
export { taxiFareHuf } from './taxiFare';
export { updateImpact, type UpdateImpact } from './updateImpact';
