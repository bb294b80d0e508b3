export { PolicyTab as default } from '@/components/policy/tab/PolicyTab';
