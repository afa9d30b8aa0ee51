import { LocaleProvider } from './LocaleContext';
import { PacketQueryProvider } from './PacketQueryContext';
import { PromptProvider } from './PromptContext';
import { ServicesProvider } from './ServicesContext';
import { SheetStackProvider } from './SheetStackContext';
import { SnackbarProvider } from './SnackbarContext';
import { StoresProvider } from './StoresContext';

const AppProviders = ({ services, stores, children }) => (
  <ServicesProvider services={services}>
    <StoresProvider stores={stores}>
      <LocaleProvider>
        <PacketQueryProvider>
          <SnackbarProvider>
            <PromptProvider>
              <SheetStackProvider>{children}</SheetStackProvider>
            </PromptProvider>
          </SnackbarProvider>
        </PacketQueryProvider>
      </LocaleProvider>
    </StoresProvider>
  </ServicesProvider>
);

export default AppProviders;
