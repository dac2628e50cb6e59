import type { Locale } from "../schemas.ts";
import type { MailMessage } from "./mailer.ts";

export type CodeMessageTemplate = (code: string, lifetimeMinutes: number) => MailMessage;

export const SIGN_IN_TEMPLATES: Record<Locale, CodeMessageTemplate> = {
  en: (code, minutes) => ({
    subject: `${code} is your Mebae sign-in code`,
    text: `Enter this code in Mebae to sign in:\n\n${code}\n\nIt works once and expires in ${minutes} minutes. If you didn't ask for it, you can ignore this email.`,
  }),
  "zh-Hant": (code, minutes) => ({
    subject: `${code} 是你的 Mebae 登入驗證碼`,
    text: `請在 Mebae 輸入以下驗證碼以登入：\n\n${code}\n\n驗證碼僅能使用一次，${minutes} 分鐘後失效。如果這不是你本人的操作，請忽略這封郵件。`,
  }),
  "zh-Hans": (code, minutes) => ({
    subject: `${code} 是你的 Mebae 登录验证码`,
    text: `请在 Mebae 中输入以下验证码以登录：\n\n${code}\n\n验证码仅可使用一次，${minutes} 分钟后失效。如果这不是你本人的操作，请忽略此邮件。`,
  }),
  ko: (code, minutes) => ({
    subject: `Mebae 로그인 코드: ${code}`,
    text: `Mebae에 아래 인증 코드를 입력해 로그인해 주세요.\n\n${code}\n\n코드는 한 번만 쓸 수 있고 ${minutes}분 뒤에 만료돼요. 요청한 적이 없다면 이 메일은 무시해 주세요.`,
  }),
  th: (code, minutes) => ({
    subject: `${code} คือรหัสเข้าสู่ระบบ Mebae ของคุณ`,
    text: `กรอกรหัสนี้ใน Mebae เพื่อเข้าสู่ระบบ\n\n${code}\n\nรหัสนี้ใช้ได้ครั้งเดียวและจะหมดอายุใน ${minutes} นาที หากคุณไม่ได้ขอรหัสนี้ ไม่ต้องดำเนินการใด ๆ`,
  }),
  vi: (code, minutes) => ({
    subject: `${code} là mã đăng nhập Mebae của bạn`,
    text: `Nhập mã này vào Mebae để đăng nhập:\n\n${code}\n\nMã chỉ dùng được một lần và hết hạn sau ${minutes} phút. Nếu bạn không yêu cầu mã, hãy bỏ qua email này.`,
  }),
  id: (code, minutes) => ({
    subject: `${code} adalah kode masuk Mebae kamu`,
    text: `Ketik kode ini di Mebae untuk masuk:\n\n${code}\n\nKode hanya bisa dipakai sekali dan berlaku selama ${minutes} menit. Jika kamu tidak memintanya, abaikan email ini.`,
  }),
};

export const DELETION_TEMPLATES: Record<Locale, CodeMessageTemplate> = {
  en: (code, minutes) => ({
    subject: "Confirm that you want to delete your Mebae account",
    text: `Enter this code on the account deletion page to delete your Mebae account and all of your progress for good:\n\n${code}\n\nIt works once and expires in ${minutes} minutes. If you didn't ask for it, ignore this email and nothing will be deleted.`,
  }),
  "zh-Hant": (code, minutes) => ({
    subject: "請確認要刪除你的 Mebae 帳號",
    text: `在刪除帳號頁面輸入以下驗證碼，即可永久刪除你的 Mebae 帳號與所有進度：\n\n${code}\n\n驗證碼僅能使用一次，${minutes} 分鐘後失效。如果這不是你本人的操作，請忽略這封郵件，不會刪除任何資料。`,
  }),
  "zh-Hans": (code, minutes) => ({
    subject: "请确认要注销你的 Mebae 账号",
    text: `在注销账号页面输入以下验证码，即可永久删除你的 Mebae 账号和所有进度：\n\n${code}\n\n验证码仅可使用一次，${minutes} 分钟后失效。如果这不是你本人的操作，请忽略此邮件，不会删除任何数据。`,
  }),
  ko: (code, minutes) => ({
    subject: "Mebae 계정 삭제를 확인해 주세요",
    text: `계정 삭제 페이지에 아래 코드를 입력하면 Mebae 계정과 모든 학습 기록이 영구적으로 삭제돼요.\n\n${code}\n\n코드는 한 번만 쓸 수 있고 ${minutes}분 뒤에 만료돼요. 요청한 적이 없다면 이 메일은 무시해 주세요. 아무것도 삭제되지 않아요.`,
  }),
  th: (code, minutes) => ({
    subject: "ยืนยันการลบบัญชี Mebae ของคุณ",
    text: `กรอกรหัสนี้ในหน้าลบบัญชีเพื่อลบบัญชี Mebae และความคืบหน้าทั้งหมดของคุณอย่างถาวร\n\n${code}\n\nรหัสนี้ใช้ได้ครั้งเดียวและจะหมดอายุใน ${minutes} นาที หากคุณไม่ได้ขอรหัสนี้ ไม่ต้องดำเนินการใด ๆ และจะไม่มีข้อมูลใดถูกลบ`,
  }),
  vi: (code, minutes) => ({
    subject: "Xác nhận xóa tài khoản Mebae của bạn",
    text: `Nhập mã này vào trang xóa tài khoản để xóa vĩnh viễn tài khoản Mebae và toàn bộ tiến độ của bạn:\n\n${code}\n\nMã chỉ dùng được một lần và hết hạn sau ${minutes} phút. Nếu bạn không yêu cầu mã, hãy bỏ qua email này và sẽ không có gì bị xóa.`,
  }),
  id: (code, minutes) => ({
    subject: "Konfirmasi penghapusan akun Mebae kamu",
    text: `Ketik kode ini di halaman hapus akun untuk menghapus akun Mebae dan semua progresmu selamanya:\n\n${code}\n\nKode hanya bisa dipakai sekali dan berlaku selama ${minutes} menit. Jika kamu tidak memintanya, abaikan email ini dan tidak ada yang akan dihapus.`,
  }),
};
