export { PolicyTab as default } from '@/components/policy/PolicyTab';
