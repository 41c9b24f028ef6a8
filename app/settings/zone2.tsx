export { Zone2Editor as default } from '@/components/settings/Zone2Editor';
