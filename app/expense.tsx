export { ExpenseScreen as default } from '@features/spend/ExpenseScreen';
