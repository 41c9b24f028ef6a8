export { ZoneEditor as default } from '@/components/settings/ZoneEditor';
