export { TemplateScreen as default } from '@/screens/TemplateScreen';
