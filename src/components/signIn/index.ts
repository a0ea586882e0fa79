export {
  NewPasswordFields,
  newPasswordFormSchema,
} from './components/NewPasswordFields';
export { SignInFlow } from './components/SignInFlow';
