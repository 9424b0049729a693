export { default as TemplateForm } from './TemplateForm';
export { default as TemplatePicker } from './TemplatePicker';
export { templateLook } from './templateLook';
