export { ShopScreen as default } from '@/features/shopping/shop-screen';
