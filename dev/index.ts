import { registerApp } from '@/register-app';
import { createPreviewServices } from './stand-ins/preview-services';
import './preview.css';

registerApp(createPreviewServices());
