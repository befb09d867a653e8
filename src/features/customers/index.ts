export { CustomerForm } from './CustomerForm';
export { CustomerList } from './CustomerList';
