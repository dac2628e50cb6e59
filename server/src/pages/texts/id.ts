import type { PageText } from "./pageText.ts";

export const id: PageText = {
  languageName: "Bahasa Indonesia",
  languageNavigationLabel: "Bahasa",
  privacy: {
    title: "Kebijakan Privasi",
    introduction: (operatorName) =>
      `${operatorName} mengelola Mebae dan bertanggung jawab atas datamu. Kami memakainya agar kamu bisa masuk, menyimpan progres di semua perangkatmu, dan menyediakan VIP. Kami tidak menjualnya, menampilkan iklan, atau melacakmu di aplikasi lain.`,
    storedData: {
      heading: "Data yang kami simpan",
      items: {
        account: {
          label: "Akunmu:",
          body: "alamat email, waktu mendaftar, dan token yang diacak (hash) untuk tiap perangkat tempat kamu masuk. Jika kamu masuk dengan Apple atau Google, juga pengenal dan nama yang mereka berikan, serta token dari Apple untuk memutus tautan akun Apple-mu.",
        },
        studies: {
          label: "Kegiatan belajarmu:",
          body: "setelan, rencana, tes awal, hutan, hadiah, dan skor, serta kata yang kamu jawab, waktunya, jenis latihannya, dan benar atau salahnya.",
        },
        membership: {
          label: "Keanggotaanmu:",
          body: "toko, pengenal pembelian, paket, dan waktu berakhirnya. Kami tidak pernah melihat detail pembayaranmu.",
        },
        abusePrevention: {
          label: "Pencegahan penyalahgunaan:",
          body: "hash alamat IP dan alamat emailmu serta jumlah permintaan, paling lama sekitar sehari, untuk membatasi percobaan berulang.",
        },
        crashReports: {
          label: "Laporan error:",
          body: "error, versi aplikasi, dan detail teknis perangkatmu. Kami tidak melampirkan jawaban atau alamat emailmu.",
        },
      },
    },
    permissions: {
      heading: "Mikrofon, foto, dan pengingat",
      body: "Saat kamu mengucapkan jawaban, pengenalan ucapan di ponselmu mengubahnya menjadi teks dan mungkin mengirim suaranya ke penyedianya, seperti Apple atau Google. Kami tidak pernah menerimanya. Mebae menyimpan kartu skor ke galeri hanya saat kamu minta dan tidak membaca fotomu. Pengingat dijadwalkan di ponselmu.",
    },
    processors: {
      heading: "Pihak lain yang menangani datamu",
      body: "Penyedia hosting dan email kami, serta Sentry untuk laporan error, memproses data atas nama kami. Apple dan Google menangani proses masuk dan pembayaran menurut kebijakan masing-masing. Saat kamu membeli VIP, toko menerima pengenal akun Mebae-mu.",
    },
    retention: {
      heading: "Lama penyimpanan",
      body: "Kami menyimpan datamu sampai kamu menghapus akun. Setelah itu, data langsung dihapus dari basis data, dan dari cadangan dalam 30 hari. Jika tautan akun Apple-mu belum bisa langsung diputus, kami menyimpan token Apple paling lama 30 hari untuk mencoba lagi.",
    },
    choices: {
      heading: "Pilihanmu",
      body: (deletionLink, contactLink) =>
        `Di Setelan aplikasi, kamu bisa mengekspor data atau menghapus akun. Kamu juga bisa ${deletionLink} di situs ini. Untuk memperbaiki data, menolak penggunaannya, atau bertanya, kirim email ke ${contactLink}. Kamu juga bisa mengadu ke otoritas pelindungan data setempat.`,
    },
    children: {
      heading: "Anak-anak",
      body: "Mebae tidak ditujukan untuk anak di bawah 13 tahun. Jika seorang anak punya akun tanpa izin orang tua, beri tahu kami dan kami akan menghapusnya.",
    },
  },
  terms: {
    title: "Ketentuan Penggunaan",
    introduction: (operatorName) =>
      `Ketentuan ini adalah perjanjian antara kamu dan ${operatorName}, pengelola Mebae. Dengan memakai Mebae, kamu menyetujuinya.`,
    account: {
      heading: "Akunmu",
      body: (deletionLink) =>
        `Akunmu hanya untuk kegiatan belajarmu sendiri. Jaga keamanan email dan perangkatmu. Jangan mengganggu layanan, memakai akun orang lain, atau menjual kembali konten VIP; kami dapat menutup akun yang melakukannya. Kamu bisa ${deletionLink} kapan saja.`,
    },
    membership: {
      heading: "Keanggotaan VIP",
      items: {
        scope:
          "Hutan Pemula dan hutan JLPT-mu gratis. VIP menambahkan hutan tematik beserta unduhan offline-nya.",
        price:
          "VIP adalah langganan bulanan atau tahunan yang ditagih lewat akun App Store atau Google Play sesuai harga yang ditampilkan sebelum kamu membeli.",
        renewal:
          "Langganan diperpanjang otomatis, kecuali kamu membatalkannya di setelan langganan toko paling lambat 24 jam sebelum periode berakhir. Menghapus aplikasi atau akun tidak membatalkannya.",
        ownership:
          "Satu pembelian berlaku untuk satu akun Mebae. Pengembalian dana ditangani oleh toko.",
        expiry:
          "Saat VIP berakhir, hutan tematik terkunci dan progresmu di dalamnya tetap tersimpan.",
      },
    },
    content: {
      heading: "Konten belajar",
      body: "Arti, contoh kalimat, soal tes, dan terjemahan ditulis oleh model bahasa dan bisa mengandung kesalahan. Skor tes simulasi adalah skor latihan kosakata dan tidak menjamin hasil ujian. Mebae tidak berafiliasi dengan penyelenggara JLPT. Data kamus, data goresan, dan rekaman dari pihak lain tunduk pada lisensi masing-masing.",
    },
    liability: {
      heading: "Tanggung jawab kami",
      body: "Kami berupaya menjaga Mebae tetap tersedia dan progresmu tetap aman, tetapi layanan disediakan apa adanya. Sejauh diizinkan hukum, kami tidak bertanggung jawab atas kerugian tidak langsung. Ketentuan ini tidak membatasi hakmu sebagai konsumen.",
    },
    changes: {
      heading: "Perubahan dan kontak",
      body: (contactLink) =>
        `Perubahan ketentuan kami umumkan di halaman ini. Jika ada pertanyaan, kirim email ke ${contactLink}.`,
    },
  },
  deletion: {
    title: "Hapus akun",
    linkLabel: "menghapus akunmu",
    subscriptionNotice:
      "Menghapus akun tidak membatalkan VIP. Batalkan langganan di App Store atau Google Play agar toko tidak terus menagihmu.",
    emailForm: {
      introduction:
        "Ini menghapus akun Mebae-mu secara permanen beserta hutan, jawaban, rencana, hadiah, dan skormu, dan tidak bisa dibatalkan. Kami akan mengirim kode lewat email untuk memastikan ini memang kamu.",
      label: "Alamat email",
      submitLabel: "Kirim kode",
      alternatives: (operatorName, contactLink) =>
        `Jika kamu memakai Sembunyikan Email Saya dari Apple, masukkan alamat yang dibuat Apple untuk Mebae. Kamu juga bisa menghapus akun di Setelan aplikasi atau menghubungi ${operatorName} di ${contactLink}.`,
    },
    codeForm: {
      title: "Periksa emailmu",
      introduction: (email) => `Kami sudah mengirim kode enam digit ke ${email}.`,
      label: "Kode enam digit",
      submitLabel: "Hapus akunku selamanya",
      resendLabel: "Kirim kode baru",
    },
    deleted: {
      heading: "Akunmu sudah dihapus",
      body: "Untuk menghapus salinan progres di ponselmu, hapus aplikasi Mebae.",
    },
    notFound: {
      heading: "Akun tidak ditemukan",
      body: (contactLink) =>
        `Tidak ada akun Mebae yang memakai alamat ini. Jika kamu masuk dengan Apple atau Google, hapus akunmu di Setelan aplikasi atau kirim email ke ${contactLink}.`,
    },
    errors: {
      invalidEmail: "Masukkan alamat email yang valid.",
      invalidCode: "Kodenya salah. Periksa email terbaru.",
      expiredCode: "Kode itu sudah tidak berlaku. Kirim kode baru.",
      rateLimited: "Terlalu banyak percobaan. Coba lagi nanti.",
      serverError: "Ada masalah di sistem kami. Coba lagi dalam beberapa menit.",
    },
  },
};
