export { NewTemplateScreen as default } from '@/screens/NewTemplateScreen';
